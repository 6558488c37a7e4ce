export {useProvided} from '@/utils/useProvided';
