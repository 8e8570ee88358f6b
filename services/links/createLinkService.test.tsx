import { Linking } from 'react-native';
import { createLinkService } from './createLinkService';

it('opens a URL', async () => {
  await createLinkService().openUrl('https://example.com/terms');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/terms');
});

it('opens the system settings', async () => {
  await createLinkService().openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
