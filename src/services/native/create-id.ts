import { getRandomValues } from "expo-crypto"
import { customRandom } from "nanoid"

// Lowercase only, because ids become file names and a file system may ignore case.
const ID_ALPHABET = "0123456789abcdefghijklmnopqrstuvwxyz"
const ID_LENGTH = 24

// Hermes has no global crypto object, on which nanoid's default generator depends.
export const createId: () => string = customRandom(ID_ALPHABET, ID_LENGTH, (byteCount) =>
  getRandomValues(new Uint8Array(byteCount)),
)
