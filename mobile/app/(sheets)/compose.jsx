export { default } from '@/components/community/compose/ComposeScreen';
