import { uploadPhoto } from '@study/shared';
import { File, Paths } from 'expo-file-system';
import { ApiError } from '@/lib/api';
import { newId } from '@/lib/ids';
import { wipeProfile } from '@/lib/storage';
import { serve } from '@/test/server';
import { queuePhoto, sendPhotos, useUploads } from './uploads';

const profileId = newId();
afterEach(() => wipeProfile(profileId));

function takePhoto() {
  const file = new File(Paths.cache, `${newId()}.jpg`);
  file.create();
  return queuePhoto(profileId, file.uri);
}

test('a photo stays on the phone until the server has it', async () => {
  const id = await takePhoto();
  expect(await sendPhotos(profileId)).toBe(1);
  expect(useUploads.getState()[id]?.state).toBe('unsent');

  const upload = serve(uploadPhoto, () => ({ id, url: '/uploads/one.jpg' }));
  expect([await sendPhotos(profileId), await sendPhotos(profileId)]).toEqual([0, 0]);
  expect(upload).toHaveBeenCalledTimes(1);
  expect(useUploads.getState()[id]).toEqual({
    state: 'sent',
    uri: expect.stringMatching(/one\.jpg$/),
  });
});

test('a photo that the server can never take is reported, and holds up no other', async () => {
  const ids = [await takePhoto(), await takePhoto()];
  await sendPhotos(profileId);
  serve(uploadPhoto, () => ({ id: newId(), url: '/uploads/two.jpg' })).mockImplementationOnce(
    () => {
      throw new ApiError('INVALID', 'That is not a photo.');
    },
  );
  expect(await sendPhotos(profileId)).toBe(0);
  expect(ids.map((id) => useUploads.getState()[id]?.state).sort()).toEqual(['refused', 'sent']);
});

test('a profile’s unsent photos leave the phone with it', async () => {
  await takePhoto();
  expect(await sendPhotos(profileId)).toBe(1);
  await wipeProfile(profileId);
  expect(await sendPhotos(profileId)).toBe(0);
});
