import { AppState } from 'react-native';

const onAppState = (wanted) => (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
};

export const onForeground = onAppState('active');
export const onBackground = onAppState('background');

export const isForeground = () => AppState.currentState === 'active';
export const isBackground = () => AppState.currentState === 'background';
