import { createFunctions } from './createFunctions';
import { createProductionServices, productionOptions } from './services/productionServices';

export = createFunctions(createProductionServices, productionOptions);
