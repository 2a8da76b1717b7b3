export { PlanScreen as default } from '@/features/billing/PlanScreen';
