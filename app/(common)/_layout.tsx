export { AccountStack as default } from '@/components/navigation/AccountStack';
