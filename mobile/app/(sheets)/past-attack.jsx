export { default } from '@/components/attacks/PastAttackScreen';
