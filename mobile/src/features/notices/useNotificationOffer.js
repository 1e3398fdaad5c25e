import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Notifier } from '../../services/notifier';
import { storage } from '../../services/storage';

const KEY = 'decisions/permissionAsked';

const askOnce = async () => {
  if (await storage.getItem(KEY)) return;
  await storage.setItem(KEY, 'true');
  await Notifier.requestPermission();
};

/** Asks for leave to notify, once on each phone, when it is `due` and this screen is in view. */
export const useNotificationOffer = (due) =>
  useFocusEffect(
    useCallback(() => {
      // Every decision also shows on screen, so nothing depends on the answer.
      if (due) askOnce().catch(() => {});
    }, [due]),
  );
