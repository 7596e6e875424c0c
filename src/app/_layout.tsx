export { RootNavigator as default } from '@/components/navigation/root-navigator';
