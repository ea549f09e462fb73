// The phones' standard libraries include these on the core's behalf.
#include <algorithm>
#include <atomic>
#include <cassert>
#include <climits>
#include <cstring>
#include <functional>
#include <memory>
#include <mutex>
#include <thread>
#include <vector>
