export { default } from '@/components/checkIns/CheckInScreen';
