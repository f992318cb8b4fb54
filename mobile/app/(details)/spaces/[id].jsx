export { default } from '@/components/community/FeedScreen';
