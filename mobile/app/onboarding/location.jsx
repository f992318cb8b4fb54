export { default } from '@/components/onboarding/LocationStep';
