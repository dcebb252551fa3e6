// Prints what one of the module's system calls gives.
#include <cstdio>
#include "SystemCalls.h"

int main(int, char **args) {
  const std::string call = args[1];
  if (call == "flush") {
    printf("%d", dayhaul::flush(args[2]).value());
  } else if (call == "msSinceBoot") {
    printf("%f", dayhaul::msSinceBoot());
  } else {
    printf("%s", dayhaul::bootId().c_str());
  }
}
