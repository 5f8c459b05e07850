import { Share } from 'react-native';
import type { ShareService } from '../services';

export const nativeShareService: ShareService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
