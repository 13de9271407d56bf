from datetime import timedelta


class FrozenClock:
    def __init__(self, current_time):
        self.current_time = current_time

    def now(self):
        return self.current_time

    def advance(self, **duration):
        self.current_time += timedelta(**duration)
