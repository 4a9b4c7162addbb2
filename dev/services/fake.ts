/** A service, and the handles with which a test drives and inspects it. */
export interface Fake<Service, Controls> {
  service: Service;
  controls: Controls;
}
