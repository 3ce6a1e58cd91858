export { TabLayout as default } from '@/components/root/tab-layout';
