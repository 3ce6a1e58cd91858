export { FeedbackScreen as default } from '@/components/settings/feedback-screen';
