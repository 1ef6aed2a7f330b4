import { buildIfNeeded } from "../../scripts/build";

export default () => buildIfNeeded();
