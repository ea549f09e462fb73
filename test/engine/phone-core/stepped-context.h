#pragma once

#include <audioapi/core/BaseAudioContext.h>
#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/utils/AudioGraphManager.h>
#include <audioapi/core/utils/Constants.h>
#include <audioapi/events/IAudioEventHandlerRegistry.h>

using namespace audioapi;

/** Keeps the ids of the listeners that are due, for JavaScript to call. */
struct DueListeners : IAudioEventHandlerRegistry {
  std::vector<uint64_t> ids;

  uint64_t registerHandler(AudioEvent, const std::shared_ptr<facebook::jsi::Function> &) override { return 0; }
  void unregisterHandler(AudioEvent, uint64_t) override {}

  bool dispatchEvent(AudioEvent, uint64_t id, AudioEventPayload &&) noexcept override {
    ids.push_back(id);
    return true;
  }

  bool dispatchEventFromAudioThread(AudioEvent event, uint64_t id, AudioEventPayload &&payload) noexcept override {
    return dispatchEvent(event, id, std::move(payload));
  }
};

/** The phone's AudioContext, with the test in the place of the sound driver. */
struct SteppedContext : BaseAudioContext {
  std::shared_ptr<DueListeners> due;
  std::shared_ptr<DSPAudioBuffer> block;
  std::vector<std::weak_ptr<AudioBuffer>> copies;
  std::vector<std::weak_ptr<AudioNode>> nodes;

  SteppedContext(float sampleRate, const std::shared_ptr<DueListeners> &listeners)
      : BaseAudioContext(sampleRate, listeners, RuntimeRegistry{}),
        due(listeners),
        block(std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, 2, sampleRate)) {}

  ~SteppedContext() override { getGraphManager()->cleanup(); }

  bool isDriverRunning() const override { return state_ == ContextState::RUNNING; }
};
