export { default } from '@/components/navigation/StackLayout';

export const unstable_settings = { anchor: 'index' };
