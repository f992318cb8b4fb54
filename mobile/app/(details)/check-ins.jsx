export { default } from '@/components/checkIns/CheckInSettingsScreen';
