export { default } from '@/components/more/AboutScreen';
