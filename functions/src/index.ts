import { createFunctions } from './createFunctions';
import { createProductionServices, productionSecrets } from './services/productionServices';

export = createFunctions(createProductionServices, productionSecrets);
