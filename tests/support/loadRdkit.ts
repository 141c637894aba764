import { loadRdkit } from '../../dev/predict/rdkit';

beforeAll(loadRdkit);
