export { default } from '@/components/navigation/TabsLayout';
