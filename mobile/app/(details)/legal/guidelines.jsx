export { default } from '@/components/legal/GuidelinesScreen';
