/** Runs a tool on the command line's arguments. A failure prints its message alone and exits with 1. */
export const runCommand = (command: (args: string[]) => void | Promise<void>): void => {
  Promise.resolve(process.argv.slice(2))
    .then(command)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error)
      process.exitCode = 1
    })
}
