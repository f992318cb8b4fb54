export { default } from '@/components/community/SpacesScreen';
