export { default } from '@/components/medicationNotice/MedicationUseScreen';
