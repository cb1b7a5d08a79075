import { PdfError, type JobFailure } from '@/services';

export interface Problem {
  title: string;
  detail: string;
}

function unreadable(detail: string): Problem {
  return { title: "This file couldn't be read as a PDF", detail };
}

const PROBLEMS: Record<JobFailure, Problem> = {
  empty: unreadable('It is empty or not yet downloaded. Download it, then retry.'),
  'web-page': unreadable('It is a web page. Sign in to the site and download the PDF again.'),
  'not-pdf': unreadable('It is some other kind of file.'),
  'cut-short': unreadable('It is cut short, so pages are missing. Download it again.'),
  'no-pages': unreadable('It has no pages.'),
  damaged: unreadable('It is damaged. Ask for a fresh copy.'),
  certificate: unreadable('It is certificate-protected. Ask for a copy with a password instead.'),
  'unknown-protection': unreadable('It is protected by DRM or a lock that is not standard.'),
  'too-deep': unreadable('Its contents are nested too deeply to read safely.'),
  'stream-too-large': unreadable('A part of it is too large to unpack safely.'),
  'too-many-objects': unreadable('It holds more objects than a PDF may have.'),
  'storage-failed': unreadable('It could not be opened. Check that it is still there, then retry.'),
  'no-space': { title: 'Not enough space', detail: 'Free some storage on this device, then retry.' },
  'password-missing': { title: 'This file needs its password', detail: 'Enter it, then retry.' },
  'password-wrong': { title: 'Wrong password', detail: 'Capitals and spaces count.' },
  'owner-password-needed': {
    title: 'The owner password is needed',
    detail: 'It is the one that set the restrictions on this file.',
  },
  'page-out-of-range': { title: 'A chosen page is not in this PDF', detail: 'Check the pages, then retry.' },
  'missing-characters': { title: "Some characters can't be shown", detail: 'Remove them, then retry.' },
  cancelled: { title: 'Cancelled', detail: 'Nothing was saved.' },
  interrupted: { title: 'Interrupted — please retry', detail: 'The app closed before this finished.' },
  'file-deleted': { title: 'Stopped: file deleted', detail: 'A file that this needed is no longer in Files.' },
};

export function problemOf(reason: JobFailure): Problem {
  return PROBLEMS[reason];
}

export function problemSentence(reason: JobFailure): string {
  const { title, detail } = PROBLEMS[reason];
  return `${title}. ${detail}`;
}

/** For a rejected write, where `title` says what did not happen. */
export function storageProblem(title: string, error: unknown): Problem {
  if (error instanceof PdfError && error.reason === 'no-space') return PROBLEMS['no-space'];
  return { title, detail: "The device's storage did not respond. Please retry." };
}

/** A job reads and writes the app's own storage, so a failure there is not the file's fault. */
export function jobProblem(reason: JobFailure): Problem {
  return reason === 'storage-failed' ? storageProblem('Nothing was saved', null) : PROBLEMS[reason];
}
