export { default } from '@/components/onboarding/CheckInStep';
