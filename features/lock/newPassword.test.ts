import { newPasswordErrors } from './newPassword';

test.each(['abcd', 'x'.repeat(64), '🔒'.repeat(64), 'pässwört 密码', ' ab '])('%j is allowed', (password) => {
  expect(newPasswordErrors({ password, confirmation: password })).toEqual({});
});

test.each(['', 'abc', '\u200b'.repeat(4), '🔒🔒', 'e\u0301e\u0301', 'x'.repeat(65)])(
  '%j has the wrong length',
  (password) => {
    expect(newPasswordErrors({ password, confirmation: password })).toEqual({ password: 'Use 4 to 64 characters' });
  },
);

test('the confirmation must match exactly', () => {
  expect(newPasswordErrors({ password: 'abcd', confirmation: 'abcd ' })).toEqual({
    confirmation: "Passwords don't match",
  });
});
