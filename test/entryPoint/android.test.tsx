import { describeEntryPoint } from './describeEntryPoint';

describeEntryPoint('android');
