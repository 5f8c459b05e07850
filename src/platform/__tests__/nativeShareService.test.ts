import { Share } from 'react-native';
import { nativeShareService } from '../nativeShareService';

test('shareText opens the share sheet with text as its message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeShareService.shareText('Ik kom om 11:04 aan');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Ik kom om 11:04 aan' });
});
