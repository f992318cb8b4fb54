export { default } from '@/components/medications/MedicationsScreen';
