export { default } from '@/components/community/ThreadScreen';
