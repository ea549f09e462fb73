// The core's test build names its own GoogleTest cases as friends. They are not built here.
#define FRIEND_TEST(suite, name)
