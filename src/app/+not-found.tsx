export { Lost as default } from '@/components/shell/Lost';
