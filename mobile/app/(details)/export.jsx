export { default } from '@/components/transfer/ExportScreen';
