import type { Player } from '@benchpot/dev/apiClient';
import { MAX_PHOTO_BYTES, receiptsContract } from '@benchpot/domain/contract/receipts';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { buildReceipt } from './support';

const ROTATED_90_DEGREES = 6;

const server = useServer();
let ada: Player, ben: Player;
let receiptId: string;

beforeEach(async () => {
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  await server.store.buyPremium(ada);
  receiptId = (await ada.call(receiptsContract.create, buildReceipt(ada, [ben]))).id;
});

const createImage = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } }).jpeg();

const uploadBytes = (bytes: Uint8Array | string) =>
  ada.call(receiptsContract.setPhoto, { receiptId }, { file: { name: 'photo.jpg', bytes } });

const uploadImage = async (image = createImage()) => uploadBytes(await image.toBuffer());

const fetchPhoto = ({ headers }: Pick<Player, 'headers'>) =>
  fetch(`${server.url}/api/teams/${ada.teamId}/receipts/${receiptId}/photo`, { headers });

async function getStoredMetadata() {
  const response = await fetchPhoto(ben);
  return sharp(await response.arrayBuffer()).metadata();
}

test('a photo is turned upright', async () => {
  await uploadImage(createImage(40, 20).withMetadata({ orientation: ROTATED_90_DEGREES }));
  expect(await getStoredMetadata()).toMatchObject({ width: 20, height: 40 });
});

test('a large photo is scaled down', async () => {
  await uploadImage(createImage(4000, 100));
  expect(await getStoredMetadata()).toMatchObject({ width: 2000, height: 50 });
});

test('the location is removed from a photo', async () => {
  await uploadImage(
    createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 0/1' } }),
  );
  expect((await getStoredMetadata()).exif).toBeUndefined();
});

test('a file that is not an image is rejected despite its name', async () => {
  await expect(uploadBytes('Drinks: 10.00')).rejects.toMatchObject({ code: 'notAPicture' });
});

test('a progressive JPEG above 25 megapixels is rejected', async () => {
  const image = createImage(5100, 5000).jpeg({ progressive: true });
  await expect(uploadImage(image)).rejects.toMatchObject({ code: 'pictureTooLarge' });
});

test('an image wider than 20,000 pixels is rejected', async () => {
  await expect(uploadImage(createImage(20_001, 20))).rejects.toMatchObject({
    code: 'pictureTooLarge',
  });
});

test('a file above the size limit is rejected', async () => {
  await expect(uploadBytes(new Uint8Array(MAX_PHOTO_BYTES + 1))).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});

test('a user outside the team cannot fetch the photo', async () => {
  await uploadImage();
  const response = await fetchPhoto(await server.signUp('Zoë'));
  expect(response.status).toBe(404);
});

test('an anonymous request cannot fetch the photo', async () => {
  await uploadImage();
  expect((await fetchPhoto(server.anonymousClient)).status).toBe(401);
});

test('a team without premium cannot upload a photo', async () => {
  server.clock.advance({ days: 31 });
  await expect(uploadImage()).rejects.toMatchObject({ code: 'photoNeedsPremium' });
});

test('a photo stays readable after premium lapses', async () => {
  await uploadImage();
  server.clock.advance({ days: 31 });
  expect((await fetchPhoto(ben)).status).toBe(200);
});

test('a deleted photo is no longer served', async () => {
  await uploadImage();
  await ada.call(receiptsContract.deletePhoto, { receiptId });
  expect((await fetchPhoto(ben)).status).toBe(404);
});
