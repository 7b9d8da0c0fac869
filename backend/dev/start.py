"""The entry point of `npm run dev`: python -m dev.start [--reset]"""

import argparse
import sys


def main() -> None:
    parser = argparse.ArgumentParser(prog="npm run dev --", description="Start Crewline locally.")
    parser.add_argument("--reset", action="store_true", help="replace all data with the seed")
    arguments = parser.parse_args()
    try:
        from dev.stack.development import run_development_stack
    except ModuleNotFoundError as error:
        sys.exit(f"The server package {error.name} is missing. Run: poetry -C backend install")
    run_development_stack(should_reset=arguments.reset)


if __name__ == "__main__":
    main()
