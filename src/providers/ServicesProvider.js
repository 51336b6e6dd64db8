import {createContext, useContext} from 'react';

const ServicesContext = createContext(null);

/** @returns {import('@services/types').Services} */
export const useServices = () => useContext(ServicesContext);

/** @param {{services: import('@services/types').Services, children: import('react').ReactNode}} props */
const ServicesProvider = ({services, children}) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

export default ServicesProvider;
