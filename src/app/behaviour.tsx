export { BehaviourScreen as default } from '@/components/behaviour/BehaviourScreen';
