import { screen } from '@testing-library/react-native';

import { createSignedInPhone } from '@/test/fake-phone';
import { FakeHttpError } from '@/test/fake-server/fake-user';
import { performAction, pressControl, renderApp, typeText } from '@/test/render-app';

async function takePhoto() {
  await pressControl('Add a photo');
  await pressControl(/Take a photo/);
}

async function estimatePhoto() {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await takePhoto();
  await typeText('Note (optional)', 'brunch');
  await pressControl('Estimate this plate');
  await performAction(() => phone.server.finishEstimates());
  return phone;
}

test('a photo counts in the totals once confirmed', async () => {
  await estimatePhoto();

  await pressControl('Confirm');

  expect(screen.getByLabelText('Day totals')).toHaveTextContent(/^224 kcal/);
});

test('an unconfirmed photo waits for review and does not count', async () => {
  await estimatePhoto();

  await pressControl('Back');

  expect(screen.getByText('Waiting for your review')).toBeOnTheScreen();
  expect(screen.getByLabelText('Day totals')).toHaveTextContent(/^0 kcal/);
});

test("the phone's copy is deleted after the upload", async () => {
  const { services } = await estimatePhoto();

  expect(services.photoSource.photoIds.size).toBe(0);
});

test('a photo taken offline is uploaded after a restart', async () => {
  const phone = await createSignedInPhone();
  phone.network.setOnline(false);
  await renderApp(phone);
  await takePhoto();
  await pressControl('Save photo');
  await renderApp(phone);

  await performAction(() => phone.network.setOnline(true));

  expect(phone.user.entries).toMatchObject([{ source: 'photo', hasPhoto: true }]);
});

test('at the photo limit the photo is saved as manual, with the banner', async () => {
  const phone = await createSignedInPhone();
  phone.user.account.usage.photos = 3;
  await renderApp(phone);
  await takePhoto();

  await pressControl('Save photo');

  expect(phone.user.entries).toMatchObject([{ source: 'manual', hasPhoto: true, kcal: 0 }]);
  expect(screen.getByText(/today's 3 photo estimates. More at midnight/)).toBeOnTheScreen();
});

test.each([
  ['denied', /allow Camera for Dayleaf in your phone's Settings/],
  ['unreadable', /isn't a photo that Dayleaf can read/],
] as const)('a %s result is explained', async (status, message) => {
  const phone = await createSignedInPhone();
  phone.services.photoSource.pickResult = { status };
  await renderApp(phone);

  await takePhoto();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a photo that the server finds too large gets a clear refusal', async () => {
  const phone = await createSignedInPhone();
  phone.server.routes['POST /entries/photo'] = () => {
    throw new FakeHttpError(413, 'too_large');
  };
  await renderApp(phone);
  await takePhoto();

  await pressControl('Estimate this plate');
  await pressControl('Review');

  expect(screen.getByText("It's too large to send.")).toBeOnTheScreen();
});

test('a photo taken while Android had closed the app is offered on the next launch', async () => {
  const phone = await createSignedInPhone();
  phone.services.photoSource.recoveredResult = { status: 'picked', uri: 'file:///cache/plate.jpg' };

  await renderApp(phone);

  expect(screen.getByText('Your plate')).toBeOnTheScreen();
});
