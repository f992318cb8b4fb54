export { default } from '@/components/community/SavedScreen';
