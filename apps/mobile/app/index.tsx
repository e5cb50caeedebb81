/** Never drawn: the root layout's gate sends everyone on, to their first screen. */
export default function Start() {
  return null;
}
