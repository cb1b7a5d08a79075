import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { IncomingFile, WatchArrivals } from './contracts';
import { attempt } from './errors';
import { adoptTemporaryCopy, incomingUnnamedFile } from './phone/incoming';

/** Where iOS puts the copy that it hands over. Other URLs, such as a development link, are not files to import. */
const IOS_INBOX_FILE = /^file:.*[/-]Inbox\/[^/]+$/;

let isLaunchUrlTaken = false;

async function fileBehind(url: string | null): Promise<IncomingFile | null> {
  if (!url) return null;
  if (Platform.OS === 'android') return url.startsWith('content://') ? incomingUnnamedFile(url) : null;
  if (!IOS_INBOX_FILE.test(url)) return null;
  const { exists, name, size } = new File(url);
  // A cold start can report its URL both ways, and the first report has moved the file.
  return exists ? adoptTemporaryCopy(url, { name, size, folder: '' }) : null;
}

export const watchArrivals: WatchArrivals = ({ onFiles }) => {
  const receive = (url: string | null) => attempt(fileBehind(url).then((file) => file && onFiles([file])));
  if (!isLaunchUrlTaken) void attempt(Linking.getInitialURL().then(receive));
  isLaunchUrlTaken = true;
  const subscription = Linking.addEventListener('url', ({ url }) => void receive(url));
  return () => subscription.remove();
};
