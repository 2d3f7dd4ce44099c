import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/render-app';

test('device storage leads to the List', async () => {
  await renderApp({ settings: { storageMode: null } });

  await pressControl(/On this device/);

  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
});
