export { ServiceEditorScreen as default } from '@/components/medicalStaff/ServiceEditorScreen';
