import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/phone';

export const files: Files = {
  async pick() {
    // Chat and drive apps relabel JSON, so any type is offered. Nothing is copied until its size is known.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const picked = assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    return { name: picked.name, bytes: picked.size ?? file.size, readText: () => file.text() };
  },
  async share(name, json) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },
};
