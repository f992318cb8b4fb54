export { default } from '@/components/onboarding/NameStep';
