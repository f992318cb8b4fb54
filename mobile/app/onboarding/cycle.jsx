export { default } from '@/components/onboarding/CycleStep';
