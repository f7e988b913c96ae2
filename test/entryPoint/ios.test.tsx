import { describeEntryPoint } from './describeEntryPoint';

describeEntryPoint('ios');
