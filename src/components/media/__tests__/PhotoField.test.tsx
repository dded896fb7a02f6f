import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { createChange } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';

import type { PickResult } from '@/services/media/pickImage';

const PICKED_IMAGE = { uri: 'file:///cache/new.jpg', fileName: 'new.jpg' };

const imageDirectory = {
  findUri: async (fileName) => `file:///images/${fileName}`,
  listFileNames: async () => [],
  moveFile: async () => undefined,
};

/** Opens the form of a meal. Returns a function that reads the stored `photoUrl`. */
async function renderMealForm(photoUrl: string | null, pickResult: PickResult = PICKED_IMAGE) {
  const { session } = await renderApp({
    url: '/edit-meal?entryId=meal',
    changes: [createChange('mealEntries', { id: 'meal', photoUrl })],
    services: { pickImage: async () => pickResult, openImageDirectory: () => imageDirectory },
  });
  return () => session.getAccount().records.visible.get('mealEntries', 'meal').photoUrl;
}

async function pickPhoto(buttonName: string, sourceName = 'Take a photo') {
  await pressControl(buttonName);
  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  await pressControl(sourceName);
  await act(async () => fireEvent(sheet, 'dismiss'));
}

describe('PhotoField', () => {
  it('saves the local path of a picked photo', async () => {
    const getPhotoUrl = await renderMealForm(null);

    await pickPhoto('Add a photo');
    await pressControl('Save');

    expect(getPhotoUrl()).toBe('local:new.jpg');
  });

  it('keeps the photo when the picker is cancelled', async () => {
    const getPhotoUrl = await renderMealForm('old.jpg', 'cancelled');

    await pickPhoto('Change photo');
    await pressControl('Save');

    expect(getPhotoUrl()).toBe('old.jpg');
  });

  it('removes the photo', async () => {
    const getPhotoUrl = await renderMealForm('old.jpg');

    await pressControl('Remove photo');
    await pressControl('Save');

    expect(getPhotoUrl()).toBeNull();
  });

  it.each([
    ['Take a photo', 'Camera access is off'],
    ['Choose from library', 'Photo access is off'],
  ])('offers the system settings when "%s" is denied', async (sourceName, expectedTitle) => {
    await renderMealForm(null, 'denied');

    await pickPhoto('Add a photo', sourceName);

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });
});
