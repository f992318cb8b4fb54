export { default } from '@/components/moderation/ModerationScreen';
